export const crash = {
  title: 'Something went wrong',
  message: 'Roadstead hit an unexpected problem. Your vehicles are still being tracked.',
  restart: 'Restart',
} as const;
