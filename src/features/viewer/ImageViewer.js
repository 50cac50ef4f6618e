import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { ProblemState } from './FileStates';
import { getFittedSize } from './imageZoom';
import { useImageZoom } from './useImageZoom';
import { ViewerHeader } from './ViewerHeader';
import { FloatingZoomButton } from './ZoomButton';

const UNKNOWN_SIZE = { width: 1, height: 1 };

function ZoomableImage({ uri, label, onError }) {
  const [frame, setFrame] = useState(UNKNOWN_SIZE);
  const [imageSize, setImageSize] = useState(UNKNOWN_SIZE);
  const zoom = useImageZoom({ frame, image: getFittedSize(imageSize, frame) });

  return (
    <View
      className="flex-1 overflow-hidden bg-surface-muted"
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} style={{ flex: 1 }}>
          <Animated.View style={[{ flex: 1 }, zoom.style]}>
            <Image
              testID="viewer-image"
              source={{ uri }}
              accessible
              accessibilityLabel={label}
              contentFit="contain"
              // Decoding at the screen's size would blur the image when zoomed.
              allowDownscaling={false}
              // The disk cache would keep a copy after sign-out.
              cachePolicy="none"
              onLoad={({ source: { width, height } }) => setImageSize({ width, height })}
              onError={onError}
              style={{ flex: 1 }}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <FloatingZoomButton isZoomed={zoom.isZoomed} onPress={zoom.toggleCenterZoom} />
    </View>
  );
}

export function ImageViewer({ attachment, file }) {
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <>
      <ViewerHeader attachment={attachment} />
      {hasFailed ? (
        <ProblemState attachment={attachment} reason="damaged" />
      ) : (
        <ZoomableImage uri={file.uri} label={attachment.name} onError={() => setHasFailed(true)} />
      )}
    </>
  );
}
