export const CREDENTIAL_ERRORS = {
  password_incorrect: { field: 'currentPassword', message: 'profile:errors.passwordIncorrect' },
  email_taken: { field: 'email', message: 'profile:errors.emailTaken' },
};
