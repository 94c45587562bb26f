export const formatAttendance = ({ capacity, goingCount }, t) =>
  t(capacity === null ? 'events.attendance.unlimited' : 'events.attendance.limited', {
    goingCount,
    capacity,
  });
