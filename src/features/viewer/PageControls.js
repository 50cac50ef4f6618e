import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { useBottomSpace } from '../../components/useBottomSpace';
import { GoToPageSheet } from './GoToPageSheet';
import { FloatingZoomButton } from './ZoomButton';

/** Floats over a document: its page indicator, which also jumps to a page, and the zoom button. */
export function PageControls({ format, state: { page, isZoomed }, send }) {
  const { t } = useTranslation();
  const { edge } = useBottomSpace();
  const [isJumping, setIsJumping] = useState(false);
  const unit = format === 'pptx' ? 'slide' : 'page';

  function goToPage(pageNumber) {
    setIsJumping(false);
    send({ type: 'goToPage', pageNumber });
  }

  return (
    <>
      {page?.pageCount > 1 && (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-[68px] items-center"
          style={{ bottom: edge }}
        >
          <Button
            isSmall
            tone="inverse"
            label={t(`viewer:${unit}.position`, page)}
            accessibilityHint={t(`viewer:${unit}.goTo`)}
            onPress={() => setIsJumping(true)}
          />
        </View>
      )}
      <FloatingZoomButton isZoomed={isZoomed} onPress={() => send({ type: 'toggleZoom' })} />
      {isJumping && (
        <GoToPageSheet
          title={t(`viewer:${unit}.goTo`)}
          pageCount={page.pageCount}
          onSubmit={goToPage}
          onClose={() => setIsJumping(false)}
        />
      )}
    </>
  );
}
