import { format } from 'date-fns/format';

export function formatDate(date) {
  return format(date, 'd MMM yyyy');
}

export function formatTime(date) {
  return format(date, 'p');
}

export function formatDateTime(date) {
  return format(date, 'd MMM yyyy, p');
}
