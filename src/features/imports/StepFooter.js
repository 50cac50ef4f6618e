import { View } from 'react-native';

import { useBottomSpace } from '../../components/useBottomSpace';

export function StepFooter({ children }) {
  const { edge } = useBottomSpace();

  return (
    <View className="gap-2 bg-background px-4 pt-2.5" style={{ paddingBottom: edge }}>
      {children}
    </View>
  );
}
