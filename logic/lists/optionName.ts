import type { LocalizedText } from '../ruleset/schema';
import type { OptionKind, ResolvedOption } from './types';

/** Returns the option's name, or a label such as "Unknown skill" when the ruleset lacks it. */
export function getOptionName(
  { kind, name }: ResolvedOption,
  translate: (key: `common.unknownOptions.${OptionKind}`) => string,
  localize: (text: LocalizedText) => string,
): string {
  return name ? localize(name) : translate(`common.unknownOptions.${kind}`);
}
