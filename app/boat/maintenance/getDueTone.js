/** Returns the tone of a reminder's `dueStatus`, which is null while its date is far off. */
export function getDueTone(dueStatus) {
  if (!dueStatus) return 'primary';
  return dueStatus.isOverdue ? 'danger' : 'warning';
}
