import moment from 'moment';

export function formatDate(date: string): string {
  return moment(date).format('D MMM YYYY');
}

export function formatDateRange({
  startDate,
  endDate,
}: {
  startDate: string;
  endDate: string;
}): string {
  return `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

export function formatDateTime(time: string): string {
  return moment(time).format('ddd D MMM [at] HH:mm');
}

export function formatDay(time: string): string {
  return moment(time).calendar(null, {
    sameDay: '[Today]',
    lastDay: '[Yesterday]',
    lastWeek: 'dddd',
    nextDay: '[Tomorrow]',
    nextWeek: 'D MMM',
    sameElse: moment().isSame(time, 'year') ? 'D MMM' : 'D MMM YYYY',
  });
}

export function formatTimeAgo(time: string): string {
  const minutes = moment().diff(time, 'minutes');
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
  return formatDay(time);
}

/** Suggests a three-month term: from today, or from the first free day after `previousEndDate`. */
export function suggestTermDates(previousEndDate?: string): { startDate: string; endDate: string } {
  const start = previousEndDate
    ? moment.max(moment(previousEndDate), moment()).add(1, 'day')
    : moment();
  return {
    startDate: start.format('YYYY-MM-DD'),
    endDate: start.clone().add(3, 'months').format('YYYY-MM-DD'),
  };
}
