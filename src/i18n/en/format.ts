export const format = {
  measurement: '{{value}} {{unit}}',
  distanceUnit: { km: 'km', mi: 'mi' },
  speedUnit: { km: 'km/h', mi: 'mph' },
  shortUnit: { km: 'm', mi: 'ft' },
  durationUnit: { second: 's', minute: 'min', hour: 'h', day: 'd' },
  now: 'now',
  ago: '{{duration}} ago',
  today: 'Today',
  yesterday: 'Yesterday',
  dayAndTime: '{{day}}, {{time}}',
  range: '{{start}} – {{end}}',
  noPosition: 'No position yet',
  // prettier-ignore
  compassPoints: [
    'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE',
    'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
  ],
  /** date-fns format strings. */
  pattern: {
    time: 'HH:mm',
    timeWithSeconds: 'HH:mm:ss',
    date: 'd MMM yyyy',
    fullDate: 'EEEE d MMMM yyyy',
    dayMonth: 'd MMM',
    dayOfMonth: 'd',
    weekday: 'EEE',
    weekdayDayMonth: 'EEE d MMM',
    month: 'MMM',
    monthYear: 'MMMM yyyy',
    year: 'yyyy',
  },
} as const;
