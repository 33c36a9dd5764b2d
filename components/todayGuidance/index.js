export function TodayGuidance() {
  return null;
}
