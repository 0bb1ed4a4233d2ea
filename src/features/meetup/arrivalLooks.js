export const ARRIVAL_LOOKS = {
  arrived: { tone: 'success', icon: 'checkmark-circle' },
  late: { tone: 'warning', icon: 'time' },
};
