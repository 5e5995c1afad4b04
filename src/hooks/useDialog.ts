import type { LucideIcon } from 'lucide-react-native';
import { createContext } from 'react';
import type { FailureCode } from '../services/errors';
import { useRequiredContext } from './useRequiredContext';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress(): void;
}

export interface MenuDialog {
  type: 'menu';
  title: string;
  items: MenuItem[];
}

export interface ConfirmDialog {
  type: 'confirm';
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Why the previous attempt failed. */
  failure?: FailureCode;
  /** The dialog stays open until this settles, and shows the error if it fails. */
  onConfirm(): unknown;
}

export interface MessageDialog {
  type: 'message';
  title: string;
  message: string;
}

export type Dialog = MenuDialog | ConfirmDialog | MessageDialog;

type ShowDialog = (dialog: Dialog) => void;

export const DialogContext = createContext<ShowDialog | null>(null);

export function useDialog(): ShowDialog {
  return useRequiredContext(DialogContext, 'DialogContext');
}
