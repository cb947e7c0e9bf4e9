const grouped = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 2 });
const oneDecimal = new Intl.NumberFormat('en-GB', { minimumFractionDigits: 1, maximumFractionDigits: 1 });

/** `2,400` and `62.5`. */
export function formatNumber(value: number): string {
  return grouped.format(value);
}

/** `70.0`. */
export function formatOneDecimal(value: number): string {
  return oneDecimal.format(value);
}

/** A share from 0 to 1 as `83%`. */
export function formatShare(share: number): string {
  return `${Math.round(share * 100)}%`;
}

/** `0:45`, `4:00` and `1:02:10`. */
export function formatClock(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const pad = (part: number): string => String(part).padStart(2, '0');
  return hours ? `${hours}:${pad(minutes)}:${pad(whole % 60)}` : `${minutes}:${pad(whole % 60)}`;
}
