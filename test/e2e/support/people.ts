export const ADMIN = 'Priya Nair';
export const CO_ADMIN = 'Marcus Bell';
export const ANA = 'Ana Silva';
export const LENA = 'Lena Park';
export const OMAR = 'Omar Diallo';
export const TOM = 'Tom Weber';
