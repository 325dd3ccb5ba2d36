export const ACCOUNT_TEXTS = {
  title: 'Delete account',
  action: 'Delete account and data',
  question: 'Delete your account?',
  confirmation: 'Delete for good',
  result: 'Your account and data are deleted',
};

export const LOCAL_TEXTS: typeof ACCOUNT_TEXTS = {
  title: 'Erase data',
  action: 'Erase data on this phone',
  question: 'Erase your data?',
  confirmation: 'Erase for good',
  result: 'Your data is erased from this phone',
};

export const CODE_REASON = "You're no longer signed in, so we need a code to check that it's you.";

/** With tokens, the request may have reached the server. Without them, a code comes first. */
export function describeFailedDeletion(hasTokens: boolean): string {
  const outcome = hasTokens ? "We don't know whether your account was deleted." : CODE_REASON;
  return `${outcome} Your data is kept on this phone.`;
}
