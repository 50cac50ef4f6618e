import limits from '../../api/limits.json';

export class FileTooLargeError extends Error {
  constructor(sizeBytes) {
    super(`sizeBytes ${sizeBytes} exceeds the limit of ${limits.attachmentMaxBytes}.`);
    this.name = 'FileTooLargeError';
    this.code = 'payload_too_large';
  }
}
