import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import limits from '../../../api/limits.json';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../services/ServicesContext';
import { createVoiceRecorder } from '../../audio/createVoiceRecorder';
import { usePlayback } from '../../audio/usePlayback';
import { useOfferSettings } from './useOfferSettings';

const MIN_DURATION_SEC = 1;

/** Records a voice note, explains what prevents it, and passes its file to `onSend`. */
export function useVoiceNote(onSend) {
  const { t } = useTranslation();
  const { recorder, haptics, appState } = useServices();
  const offerSettings = useOfferSettings();
  const playback = usePlayback();
  const [voiceRecorder] = useState(() =>
    createVoiceRecorder({ recorder, maxDurationSec: limits.voiceNoteMaxSeconds }),
  );
  const status = useStore(voiceRecorder.store, (state) => state.status);
  const isHeld = useStore(voiceRecorder.store, (state) => state.isHeld);

  // The microphone never stays on out of sight. The note is kept, to be sent or discarded.
  useFocusEffect(useCallback(() => voiceRecorder.stop, [voiceRecorder]));
  useEffect(
    () => appState.subscribe((isActive) => isActive || voiceRecorder.stop()),
    [appState, voiceRecorder],
  );
  useEffect(() => () => void voiceRecorder.discard(), [voiceRecorder]);

  async function start(options) {
    playback.stop();
    // iOS mutes haptics once the microphone is on.
    haptics.signalImpact();
    const outcome = await voiceRecorder.start(options);
    if (outcome === 'denied') {
      await offerSettings(
        t('chat:recording.permissionTitle'),
        t('chat:recording.permissionMessage'),
      );
    }
    if (outcome === 'failed') showToast(t('chat:recording.failed'));
  }

  async function send() {
    let file;
    try {
      file = await voiceRecorder.finish();
    } catch {
      showToast(t('chat:recording.failed'));
    }
    if (!file) return;
    if (file.durationSec < MIN_DURATION_SEC) showToast(t('chat:recording.tooShort'));
    else await onSend(file);
  }

  async function discard() {
    await voiceRecorder.discard();
    haptics.signalSelection();
  }

  /** Ends a hold. A note that the system interrupted is kept for the user to decide. */
  function release({ isInterrupted }) {
    const state = voiceRecorder.store.getState();
    if (!state.isHeld) return;
    if (isInterrupted && state.status === 'recording') voiceRecorder.stop();
    else send();
  }

  return { store: voiceRecorder.store, status, isHeld, start, send, discard, release };
}
