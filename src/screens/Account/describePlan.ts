import { getAccessLevel, type AccountState } from '../../account/accountState';
import type { Formatter } from '../../format/createFormatter';

export function describePlan(
  state: AccountState,
  { t, formatNearDate, convertToLocal }: Formatter,
): string {
  const accessLevel = getAccessLevel(state);
  if (accessLevel === 'free' || accessLevel === 'expired') {
    return t(`account.plan.${accessLevel}`);
  }
  const { active, expiresAt, willRenew } = state.subscription;
  // Only the server knows the date, and only a signed-in device hears of renewals.
  if (accessLevel === 'signedOut' || !active || expiresAt === null) {
    return t('paywall.title');
  }
  const date = formatNearDate(convertToLocal(expiresAt).date, 'long');
  return t(willRenew ? 'account.plan.renews' : 'account.plan.ends', {
    // No-break spaces keep the day on the same line as its month.
    date: date.replaceAll(' ', '\u00A0'),
  });
}
