import { type ReactNode, createContext, use, useState } from 'react';

const EmailContext = createContext<[string, (email: string) => void]>(['', () => undefined]);

/** Carries the e-mail between Sign-in and Forgot password. A route's parameter would show in the address. */
export const SharedEmail = ({ children }: { children: ReactNode }) => (
  <EmailContext value={useState('')}>{children}</EmailContext>
);

export const useSharedEmail = () => use(EmailContext);
