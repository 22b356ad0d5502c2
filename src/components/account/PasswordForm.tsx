import type { ReactNode } from 'react';

export interface PasswordFormProps {
  /** The account's address, if no field asks for it. */
  username?: string | null;
  children: ReactNode;
}

/** A phone's password manager needs nothing round the fields. */
export const PasswordForm = ({ children }: PasswordFormProps) => children;
