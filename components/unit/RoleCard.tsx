import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Crown } from '@/components/ui/Crown';
import { Divider } from '@/components/ui/Divider';
import { layout } from '@/components/ui/layout';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { spacing } from '@/constants/theme';
import { isWarleaderEligible } from '@/logic/lists/warleader';
import type { UnitProfile } from '@/logic/ruleset/schema';

interface RoleCardProps {
  profile: UnitProfile;
  quantity: number;
  isWarleader: boolean;
  onChangeQuantity: (quantity: number) => void;
  onChangeWarleader: (isWarleader: boolean) => void;
}

/** The quantity stepper and the warleader switch. Each stays visible while its value is invalid. */
export function RoleCard({
  profile,
  quantity,
  isWarleader,
  onChangeQuantity,
  onChangeWarleader,
}: RoleCardProps): ReactElement | null {
  const { t } = useTranslation();
  const hasStepper = profile.maxQuantity > 1 || quantity > 1;
  const hasSwitch = profile.canBeWarleader || isWarleader;
  const isSwitchDisabled = !isWarleader && !isWarleaderEligible(profile, quantity);
  if (!hasStepper && !hasSwitch) return null;
  return (
    <Card flush>
      {hasStepper && (
        <View style={[layout.row, styles.quantityRow]}>
          <View style={layout.fill}>
            <AppText variant="bodyBold">{t('unit.quantity')}</AppText>
            <AppText variant="secondary" color="textMutedOnSurface">
              {isWarleader
                ? t('unit.warleaderIsSingle')
                : t('unit.quantityLimit', { limit: profile.maxQuantity })}
            </AppText>
          </View>
          <Stepper
            value={quantity}
            minValue={1}
            maxValue={isWarleader ? 1 : profile.maxQuantity}
            decreaseLabel={t('unit.decreaseQuantity')}
            increaseLabel={t('unit.increaseQuantity')}
            onChange={onChangeQuantity}
          />
        </View>
      )}
      {hasStepper && hasSwitch && <Divider />}
      {hasSwitch && (
        <SwitchRow
          title={t('common.warleader')}
          description={isSwitchDisabled ? t('unit.warleaderIsSingle') : undefined}
          leading={
            <View aria-hidden>
              <Crown />
            </View>
          }
          checked={isWarleader}
          disabled={isSwitchDisabled}
          onChange={onChangeWarleader}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  quantityRow: { paddingHorizontal: spacing.md + 2, paddingVertical: spacing.sm + 2 },
});
