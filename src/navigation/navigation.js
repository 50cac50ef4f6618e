import { router } from 'expo-router';

import { getRecordPath } from './getRecordPath';

/** Leaves the current screen. A screen that a link opened may have nothing behind it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openRecord(type, id, params) {
  router.push({ pathname: getRecordPath(type, id), params });
}

/** Replaces the form that created a record with that record's screen. */
export function replaceWithRecord(type, id) {
  router.replace(getRecordPath(type, id));
}

/** Opens the form for a new record. `params` prefill it, as in `{ clientId }`. */
export function openNewRecordForm(type, params) {
  router.push({ pathname: `/${type}/new`, params });
}

export function openRecordForm(type, id, params) {
  router.push({ pathname: `/${type}/${id}/edit`, params });
}
