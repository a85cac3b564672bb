import { useTranslation } from 'react-i18next';

import {
  CardGroup,
  CardRow,
  EmptyState,
  PagedList,
  QueryState,
  Screen,
  ScrollContent,
  SectionHeader,
  SkeletonGroup,
} from '@/components/ui';
import { useCommands } from '@/hooks/use-commands';
import { useVehicleSnapshot } from '@/hooks/use-positions';
import type { ScreenProps } from '@/types/navigation';
import { joinDetails } from '@/utils/text';

import { CommandHistoryRow } from './command-history-row';
import { CommandMenu } from './command-menu';

export function CommandsScreen({ route }: ScreenProps<'Commands'>) {
  const { t } = useTranslation();
  const snapshotQuery = useVehicleSnapshot(route.params.vehicleId);
  const historyQuery = useCommands(route.params.vehicleId);
  const vehicle = snapshotQuery.data?.vehicle;
  const commands = historyQuery.data ?? [];
  const skeleton = <SkeletonGroup count={3} />;

  return (
    <Screen
      title={t('commands.title')}
      subtitle={joinDetails(vehicle?.name, vehicle?.device?.model)}
    >
      {vehicle ? (
        <PagedList
          compact
          query={historyQuery}
          data={commands}
          layout="rows"
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <CardRow isFirst={index === 0} isLast={index === commands.length - 1}>
              <CommandHistoryRow command={item} />
            </CardRow>
          )}
          header={
            <>
              <CommandMenu key={vehicle.id} vehicle={vehicle} />
              <SectionHeader title={t('commands.history.title')} />
            </>
          }
          skeleton={skeleton}
          empty={
            <CardGroup>
              <EmptyState compact icon="time-outline" title={t('commands.history.empty')} />
            </CardGroup>
          }
        />
      ) : (
        <ScrollContent>
          <QueryState query={snapshotQuery} skeleton={skeleton} />
        </ScrollContent>
      )}
    </Screen>
  );
}
