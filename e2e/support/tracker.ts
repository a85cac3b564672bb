import { randomInt } from 'node:crypto';

import type { CommandResult, IngestResponse, ReportedPosition, VehicleRead } from '@/types/api';

import { createApiClient, getData, type ApiClient } from './api';

const REPORT_INTERVAL_MS = 10_000;

type PositionFields = Partial<ReportedPosition> & Pick<ReportedPosition, 'lat' | 'lon'>;

export interface Tracker {
  vehicle: VehicleRead;
  /** Positions without `ts` are 10 s apart and end now. Ignition defaults to on. */
  sendPositions: (positions: PositionFields[]) => Promise<IngestResponse>;
  sendCommandResults: (commandResults: CommandResult[]) => Promise<IngestResponse>;
}

/** Tests share a workspace, so each names its records uniquely. */
export function buildUniqueName(prefix: string): string {
  return `${prefix} ${randomInt(100_000, 1_000_000)}`;
}

/** Creates a vehicle with a device that reports through the JSON ingest route. */
export async function createTracker(api: ApiClient): Promise<Tracker> {
  const device = await getData(
    api.POST('/devices', {
      body: {
        imei: `86${randomInt(1e12, 1e13)}`,
        model: 'Test tracker',
        supportedCommands: ['engine_lock', 'engine_unlock', 'status_request'],
      },
    }),
  );
  const { id } = await getData(
    api.POST('/vehicles', { body: { name: buildUniqueName('Van'), plate: buildUniqueName('TS') } }),
  );
  const vehicle = await getData(
    api.PATCH('/vehicles/{vehicle_id}', {
      params: { path: { vehicle_id: id } },
      body: { deviceId: device.id },
    }),
  );
  const deviceApi = createApiClient(device.ingestToken);

  return {
    vehicle,
    sendPositions(positionFields) {
      const startTimeMs = Date.now() - (positionFields.length - 1) * REPORT_INTERVAL_MS;
      const positions = positionFields.map((fields, index) => ({
        ts: new Date(startTimeMs + index * REPORT_INTERVAL_MS).toISOString(),
        ignition: true,
        ...fields,
      }));
      return getData(deviceApi.POST('/ingest/positions', { body: { positions } }));
    },
    sendCommandResults: (commandResults) =>
      getData(deviceApi.POST('/ingest/positions', { body: { positions: [], commandResults } })),
  };
}
