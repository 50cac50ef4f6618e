export class PermissionDeniedError extends Error {
  constructor(permission) {
    super(`The ${permission} permission is not granted.`);
    this.name = 'PermissionDeniedError';
    this.permission = permission;
  }
}
