import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutRow } from '@/components/account/sign-out-row';
import {
  Avatar,
  CardGroup,
  IconTile,
  ListRow,
  Screen,
  ScrollContent,
  SectionHeader,
} from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useCurrentUser } from '@/context/session';
import { useOpenScreen } from '@/hooks/use-open-screen';

import { ACCOUNT_ITEMS, MENU_SECTIONS, type MenuItem } from './menu-sections';

function MenuRow({ screen, icon, tone, Badge }: MenuItem) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <ListRow
      title={t(`more.items.${screen}`)}
      left={<IconTile icon={icon} tone={tone} size={sizes.menuTile} />}
      right={Badge && <Badge />}
      hasChevron
      onPress={() => openScreen(screen)}
    />
  );
}

export function MoreScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const openScreen = useOpenScreen();

  const isPermitted = ({ permission }: MenuItem) =>
    !permission || user.permissions.includes(permission);
  const renderRows = (items: MenuItem[]) =>
    items.filter(isPermitted).map((item) => <MenuRow key={item.screen} {...item} />);
  const sections = MENU_SECTIONS.filter(({ items }) => items.some(isPermitted));

  return (
    <Screen title={t('more.title')} subtitle={user.workspace.name}>
      <ScrollContent>
        <CardGroup>
          <ListRow
            title={user.name}
            subtitle={t(`labels.role.${user.role}`)}
            left={<Avatar name={user.name} />}
            onPress={() => openScreen('Profile')}
          />
        </CardGroup>
        {sections.map(({ name, items }) => (
          <Fragment key={name}>
            <SectionHeader title={t(`more.sections.${name}`)} />
            <CardGroup>{renderRows(items)}</CardGroup>
          </Fragment>
        ))}
        <CardGroup>
          {renderRows(ACCOUNT_ITEMS)}
          <SignOutRow />
        </CardGroup>
      </ScrollContent>
    </Screen>
  );
}
