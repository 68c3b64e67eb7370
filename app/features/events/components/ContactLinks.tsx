import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { AppText } from '@app/components/AppText';
import { Icon } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';
import { useServices } from '@app/services/ServicesContext';
import { SIZES, SPACING } from '@app/theme/tokens';
import { type ContactLink, findContactLinks } from '@data/events/contact';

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

/** Each phone number or email address in `contact` opens the dialer or mail app. */
export function ContactLinks({ contact }: { contact: string }): ReactElement {
  const { openUrl, dialogs } = useServices();
  const links = findContactLinks(contact);

  function openLink({ kind, text, url }: ContactLink): void {
    openUrl(url).catch(() =>
      dialogs.showAlert({
        title: LINK_KINDS[kind].failureTitle,
        message: text,
      }),
    );
  }

  if (links.length === 0) {
    return (
      <AppText selectable variant="caption" color="textSecondary">
        {contact}
      </AppText>
    );
  }
  return (
    <View style={styles.links}>
      {links.map((link, index) => (
        <Touchable
          key={index}
          role="link"
          aria-label={`${LINK_KINDS[link.kind].verb} ${link.text}`}
          onPress={() => openLink(link)}
          style={styles.link}
        >
          <Icon name={LINK_KINDS[link.kind].icon} size={17} color="accent" />
          <AppText
            variant="captionStrong"
            color="accent"
            numberOfLines={1}
            style={styles.text}
          >
            {/* A single link keeps the words around it, such as a contact's name. */}
            {links.length === 1 ? contact : link.text}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the height of the touch targets.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    marginVertical: -SPACING.md,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
  },
  text: { flexShrink: 1 },
});
