export const call = {
  noOperator: 'This vehicle has no operator to call',
  noPhone: '{{name}} has no phone number yet',
  noDialer: "This device can't make calls. Reach {{name}} at {{phone}}.",
} as const;
