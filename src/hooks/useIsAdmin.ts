import { selectRole } from '../redux/selectors/group-selectors';
import { useAppSelector } from './useAppSelector';

export function useIsAdmin(groupId: string): boolean {
  return useAppSelector(state => selectRole(state, groupId) === 'admin');
}
