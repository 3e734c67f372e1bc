import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';

interface NavigationCardProps {
  emblem: ReactNode;
  title: string;
  description: string;
  caption: string;
  onPress: () => void;
}

/** Opens a warband or the core rules. */
export function NavigationCard({
  emblem,
  title,
  description,
  caption,
  onPress,
}: NavigationCardProps): ReactElement {
  return (
    <PressableCard
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={layout.row}
    >
      {emblem}
      <View style={layout.fill}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="caption" color="textMutedOnSurface">
          {caption}
        </AppText>
        <AppText variant="secondary">{description}</AppText>
      </View>
      <Icon name="chevron-right" color="textMutedOnSurface" />
    </PressableCard>
  );
}
