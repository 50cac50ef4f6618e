/** Keeps what a dialer understands of a phone that was stored as typed, such as "910 12 34 ext 5". */
export function buildCallUrl(phone) {
  const [number] = phone.match(/\+?\d[\d\s().-]*/) ?? [''];
  return `tel:${number.replace(/[^+\d]/g, '')}`;
}

export function buildEmailUrl(email) {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
