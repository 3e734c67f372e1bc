import type { TFunction } from 'i18next';

import { getEntryName } from '@/components/editor/entryText';
import type { Localize } from '@/components/ui/useLocalize';
import { getIssueMagnitude } from '@/logic/lists/issues';
import { getOptionName } from '@/logic/lists/optionName';
import type { EvaluatedEntry, OptionInvalidParams, ValidationIssue } from '@/logic/lists/types';

interface IssueText {
  title: string;
  message: string;
}

function describeInvalidOption(
  params: OptionInvalidParams,
  name: string,
  t: TFunction,
  localize: Localize,
): IssueText {
  return {
    title: t(`validation.optionTitles.${'option' in params ? 'option' : params.reason}`),
    message: t(`validation.optionMessages.${params.reason}`, {
      name,
      option: 'option' in params ? getOptionName(params.option, t, localize) : '',
      value: 'count' in params ? params.count : '',
      limit: 'limit' in params ? params.limit : '',
    }),
  };
}

/** Returns `issue` as a title and a sentence in the player's language. */
export function describeIssue(
  issue: ValidationIssue,
  entries: EvaluatedEntry[],
  t: TFunction,
  localize: Localize,
): IssueText {
  const entry = entries.find(({ id }) => id === issue.entryId);
  if (issue.code === 'OPTION_INVALID') {
    // An issue of the profile names the profile, even when the player has named the model.
    const isProfileIssue = issue.params.reason === 'profileRemoved';
    const name = entry && (isProfileIssue ? localize(entry.name) : getEntryName(entry, localize));
    return describeInvalidOption(issue.params, name ?? '', t, localize);
  }
  if (issue.code === 'UNTRANSLATED') {
    const { count, firstName } = issue.params;
    return {
      title: t('validation.UNTRANSLATED.title'),
      message: t('validation.UNTRANSLATED.message', { count, name: localize(firstName) }),
    };
  }

  const bounds = { value: issue.params.count, limit: issue.params.limit };
  const count = getIssueMagnitude(issue);
  const units =
    'archetype' in issue.params
      ? t(`common.archetypeCounts.${issue.params.archetype}`, { count })
      : t('common.models', { count });
  switch (issue.code) {
    case 'POINTS_OVER':
    case 'POINTS_UNSPENT':
      return {
        title: t(`validation.${issue.code}.title`, { count }),
        message: t('validation.pointsMessage', bounds),
      };
    case 'MODELS_UNDER':
    case 'ARCHETYPE_MIN':
      return {
        title: t('validation.tooFew', { units }),
        message: t('validation.minimumMessage', bounds),
      };
    case 'MODELS_OVER':
    case 'ARCHETYPE_MAX':
      return {
        title: t('validation.tooMany', { units }),
        message: t('validation.maximumMessage', bounds),
      };
    case 'MAX_ENTRIES':
      return {
        title: t('validation.MAX_ENTRIES.title', { name: entry ? localize(entry.name) : '' }),
        message: t('validation.maximumMessage', bounds),
      };
    case 'WARLEADER_MISSING':
    case 'WARLEADER_MULTIPLE':
      return {
        title: t(`validation.${issue.code}.title`),
        message: t('validation.warleaderMessage'),
      };
  }
}
