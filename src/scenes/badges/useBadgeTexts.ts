import {isBadgeUnlocked, type Badge} from 'features/badges';
import {useUnits} from 'hooks/useUnits';
import {formatDate, formatNumber, formatSpeed, translate} from 'i18n';

type BadgeTexts = {
  name: string;
  goal: string;
  /** The date of an unlocked badge, or the progress of a locked one. */
  status: string;
};

export function formatBadgeCount(badges: readonly Badge[]): string {
  return translate('badges.count', {
    unlockedCount: badges.filter(isBadgeUnlocked).length,
    totalCount: badges.length,
  });
}

export function useBadgeTexts(badge: Badge): BadgeTexts {
  const units = useUnits();
  const {key, progress, target, unlockedAt} = badge;
  const formatAmount = (amount: number): string =>
    key === 'rocket' ? formatSpeed(amount, units) : formatNumber(amount);

  function formatStatus(): string {
    if (unlockedAt !== null) {
      return formatDate(unlockedAt, {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
      });
    }
    return target === 1
      ? translate('badges.notYet')
      : translate('badges.progress', {
          progress: formatAmount(progress),
          target: formatAmount(target),
        });
  }

  return {
    name: translate(`badges.names.${key}`),
    goal: translate(`badges.goals.${key}`, {target: formatAmount(target)}),
    status: formatStatus(),
  };
}
