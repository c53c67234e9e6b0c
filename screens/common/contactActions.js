import { parseMobile } from '@swagat/rules';
import { Linking, Platform } from 'react-native';

import { showToast } from '../../components';

function openLink(url, failureMessage) {
  Linking.openURL(url).catch(() => showToast({ type: 'error', message: failureMessage }));
}

function callMobile(mobile) {
  const url = `tel:+91${mobile}`;
  // iOS asks before it dials, and rejects when the agent cancels.
  if (Platform.OS === 'ios') Linking.openURL(url).catch(() => {});
  else openLink(url, 'This phone cannot make calls.');
}

/** Returns Call and WhatsApp as `HeaderActions`, or none while a draft's mobile is incomplete. */
export function createContactActions(mobileText) {
  const { value: mobile } = parseMobile(mobileText);
  if (!mobile) return [];
  return [
    { icon: 'phone', label: 'Call', onPress: () => callMobile(mobile) },
    {
      icon: 'message-circle',
      label: 'WhatsApp',
      onPress: () =>
        openLink(`whatsapp://send?phone=91${mobile}`, 'WhatsApp is not on this phone.'),
    },
  ];
}
