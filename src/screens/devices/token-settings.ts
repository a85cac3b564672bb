import { buildJsonIngestUrl, buildOsmAndIngestUrl } from '@/services/endpoints/devices';
import type { DeviceRead } from '@/types/api';

const TOKEN_MASK = '••••••••••••';

// These two apps report m/s, and send only the fields that their URL has placeholders for.
const OSMAND_QUERY = '?id=1&lat={0}&lon={1}&timestamp={2}&speed={5}&bearing={6}';
const GPS_LOGGER_QUERY = '?id=1&lat=%LAT&lon=%LON&timestamp=%TIMESTAMP&speed=%SPD&bearing=%DIR';

interface TokenSetting {
  key: 'url' | 'token' | 'osmAndUrl' | 'gpsLoggerUrl';
  value: string;
  isMasked?: boolean;
}

/** What an installer enters in a JSON or OsmAnd tracker. `token` is known only when just issued. */
export function listTokenSettings(
  { protocol, speedUnit }: DeviceRead,
  token: string | undefined,
): TokenSetting[] {
  if (protocol === 'http') {
    return [
      { key: 'url', value: buildJsonIngestUrl() },
      { key: 'token', value: token ?? TOKEN_MASK, isMasked: !token },
    ];
  }

  const url = buildOsmAndIngestUrl(token ?? TOKEN_MASK);
  const settings: TokenSetting[] = [{ key: 'url', value: url, isMasked: !token }];
  if (token && speedUnit === 'mps') {
    settings.push(
      { key: 'osmAndUrl', value: url + OSMAND_QUERY },
      { key: 'gpsLoggerUrl', value: url + GPS_LOGGER_QUERY },
    );
  }
  return settings;
}
