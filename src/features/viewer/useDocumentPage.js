import { useCallback, useEffect, useMemo, useReducer, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { useBottomSpace } from '../../components/useBottomSpace';
import { useLocaleSettings } from '../../settings/hooks';
import { useColors, useIsDarkTheme } from '../../theme/useTheme';
import { buildCssVariables } from '../../theme/variables';
import { INITIAL_DOCUMENT_STATE, reduceDocumentState } from './documentState';
import { useConfirmLink } from './useConfirmLink';

const MAX_FONT_SCALE = 1.8;

function useAppearanceMessage() {
  const colors = useColors();
  const isDark = useIsDarkTheme();
  const { language } = useLocaleSettings();
  const { edge: bottomInset } = useBottomSpace();

  return useMemo(() => {
    const variables = buildCssVariables(colors);
    return { type: 'setAppearance', variables, isDark, language, bottomInset };
  }, [colors, isDark, language, bottomInset]);
}

/** Drives the viewer's page. Returns its `state`, `send(message)` and the DocumentView's props. */
export function useDocumentPage(format) {
  const viewRef = useRef(null);
  const [state, dispatch] = useReducer(reduceDocumentState, INITIAL_DOCUMENT_STATE);
  const { locale } = useLocaleSettings();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const appearanceMessage = useAppearanceMessage();
  const confirmLink = useConfirmLink();

  const send = useCallback((message) => viewRef.current?.send(message), []);
  useEffect(() => {
    send(appearanceMessage);
  }, [send, appearanceMessage]);

  return {
    state,
    send,

    submitPassword(password) {
      dispatch({ type: 'unlocking' });
      send({ type: 'submitPassword', password });
    },

    viewProps: {
      ref: viewRef,
      onLoad(uri) {
        send(appearanceMessage);
        send({ type: 'open', uri, format, locale, fontScale });
      },
      onMessage: (message) =>
        message.type === 'link' ? confirmLink(message.url) : dispatch(message),
      onError: () => dispatch({ type: 'failed', reason: 'interrupted' }),
    },
  };
}
