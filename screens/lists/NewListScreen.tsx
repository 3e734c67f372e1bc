import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeFieldError } from '@/components/lists/describeFieldError';
import { WarbandPicker } from '@/components/lists/WarbandPicker';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { LinkButton } from '@/components/ui/LinkButton';
import { Screen } from '@/components/ui/Screen';
import { FormScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useListActions } from '@/hooks/useListActions';
import { useRuleset } from '@/hooks/useRuleset';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useServices } from '@/hooks/useServices';
import { newListSchema } from '@/logic/lists/fieldSchemas';
import {
  DEFAULT_POINTS_BUDGET,
  MAX_LIST_NAME_LENGTH,
  MAX_POINTS_BUDGET,
  MIN_POINTS_BUDGET,
} from '@/logic/lists/limits';

const BUDGET_PRESETS = ['250', '350', '500'].map((value) => ({ value, label: value }));

export function NewListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useScreenNavigation();
  const ruleset = useRuleset();
  const { createList } = useListActions();
  const { playHaptic } = useServices();

  // The choice of warband is a route parameter, so that the Warband browser can set it too.
  const { warbandId = '' } = useLocalSearchParams<{ warbandId?: string }>();
  const warbands = [...ruleset.warbands.values()];
  const warband = ruleset.warbands.get(warbandId) ?? warbands[0] ?? null;

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newListSchema),
    defaultValues: { name: '', pointsBudget: String(DEFAULT_POINTS_BUDGET) },
  });
  const {
    field: { ref: nameRef, ...nameField },
    fieldState: nameState,
  } = useController({ control, name: 'name' });
  const {
    field: { ref: budgetRef, ...budgetField },
    fieldState: budgetState,
  } = useController({ control, name: 'pointsBudget' });

  const [isCreated, setIsCreated] = useState(false);
  const guard = useDiscardGuard(nameField.value.trim() !== '' && !isCreated);

  const submitForm = handleSubmit(
    (fields) => {
      if (!warband) return;
      setIsCreated(true);
      navigation.leaveScreen(() =>
        router.replace(`/lists/${createList({ ...fields, warbandId: warband.id })}`),
      );
    },
    () => playHaptic('error'),
  );

  return (
    <Screen
      title={t('listForm.title')}
      warband={warband}
      onBack={guard.goBack}
      hasForm
      footer={<Button label={t('listForm.create')} onPress={() => void submitForm()} grow />}
    >
      <FormScrollView>
        <SectionHeader title={t('listForm.name')} />
        <TextField
          ref={nameRef}
          label={t('listForm.name')}
          placeholder={t('listForm.namePlaceholder')}
          value={nameField.value}
          onChangeText={nameField.onChange}
          maxCodePoints={MAX_LIST_NAME_LENGTH}
          error={describeFieldError(nameState.error?.message, t)}
          returnKeyType="done"
        />
        <SectionHeader
          title={t('listForm.budget')}
          detail={`${MIN_POINTS_BUDGET}–${MAX_POINTS_BUDGET}`}
        />
        <TextField
          ref={budgetRef}
          label={t('listForm.budget')}
          value={budgetField.value}
          onChangeText={budgetField.onChange}
          error={describeFieldError(budgetState.error?.message, t)}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          accessory={
            <ChipGroup
              options={BUDGET_PRESETS}
              selectedValue={budgetField.value.trim()}
              onSelect={budgetField.onChange}
            />
          }
        />

        <SectionHeader title={t('listForm.warband')}>
          <LinkButton
            color="textMutedOnBackground"
            label={t('listForm.browse')}
            onPress={() => navigation.push('/browse')}
          />
        </SectionHeader>
        <WarbandPicker
          warbands={warbands}
          selectedWarband={warband}
          onSelect={(id) => router.setParams({ warbandId: id })}
        />
      </FormScrollView>
      {guard.isConfirmingDiscard && (
        <DiscardDialog onDiscard={guard.discard} onKeepEditing={guard.keepEditing} />
      )}
    </Screen>
  );
}
