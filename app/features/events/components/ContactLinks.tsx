import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';
import { useServices } from '@app/services/ServicesContext';
import { getTint, RADII, SIZES } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';
import { type ContactLink } from '@data/events/contact';

const LINK_KINDS = {
  phone: {
    icon: 'phone-outline',
    verb: 'Call',
    failureTitle: 'This device can’t make calls',
  },
  email: {
    icon: 'email-outline',
    verb: 'Email',
    failureTitle: 'No mail app is set up',
  },
} as const;

/** A button for each link, which opens the dialer or the mail app. */
export function ContactLinks({
  links,
}: {
  links: ContactLink[];
}): ReactElement {
  const palette = usePalette();
  const { openUrl, dialogs } = useServices();

  function openLink({ kind, text, url }: ContactLink): void {
    openUrl(url).catch(() =>
      dialogs.showAlert({
        title: LINK_KINDS[kind].failureTitle,
        message: text,
      }),
    );
  }

  return (
    <>
      {links.map((link, index) => (
        <Touchable
          key={index}
          role="link"
          aria-label={`${LINK_KINDS[link.kind].verb} ${link.text}`}
          onPress={() => openLink(link)}
          style={[styles.link, { backgroundColor: getTint(palette, 'accent') }]}
        >
          <Icon name={LINK_KINDS[link.kind].icon} size={20} color="accent" />
        </Touchable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
