import type { Dashboard } from '@/types/api';

export interface WidgetProps {
  dashboard: Dashboard;
}
