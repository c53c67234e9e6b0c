import { parseMobile } from '@swagat/rules';
import { Linking } from 'react-native';

import { showToast } from '../../components';

function openLink(url, failureMessage) {
  Linking.openURL(url).catch(() => showToast({ type: 'error', message: failureMessage }));
}

/** Returns Call and WhatsApp as `HeaderActions`, or none while a draft's mobile is incomplete. */
export function createContactActions(mobileText) {
  const { value: mobile } = parseMobile(mobileText);
  if (!mobile) return [];
  return [
    {
      icon: 'phone',
      label: 'Call',
      onPress: () => openLink(`tel:+91${mobile}`, 'This phone cannot make calls.'),
    },
    {
      icon: 'message-circle',
      label: 'WhatsApp',
      onPress: () =>
        openLink(`whatsapp://send?phone=91${mobile}`, 'WhatsApp is not on this phone.'),
    },
  ];
}
