import { getBankDate, getPeriodRange } from '@swagat/rules';
import { createContext, useContext, useEffect, useState } from 'react';

import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

const BankCalendarContext = createContext(null);

function getCalendar(timeZone) {
  const now = new Date();
  return {
    timeZone,
    today: getBankDate(now, timeZone),
    todayRange: getPeriodRange('today', now, timeZone),
  };
}

export function BankCalendarProvider({ children }) {
  const { appState } = useServices();
  const { timeZone, runtime } = useSession();
  const [calendar, setCalendar] = useState(() => getCalendar(timeZone));

  useEffect(() => {
    let timer;
    function checkDate() {
      clearTimeout(timer);
      const current = getCalendar(timeZone);
      if (current.today === calendar.today && timeZone === calendar.timeZone) {
        timer = setTimeout(checkDate, current.todayRange.end - Date.now());
        return;
      }
      setCalendar(current);
      // Periods and due counts now have other bounds.
      runtime.notifyOwnChange();
    }
    checkDate();
    // Timers do not run in the background.
    const unsubscribe = appState.subscribe(checkDate);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appState, calendar, runtime, timeZone]);

  return <BankCalendarContext value={calendar}>{children}</BankCalendarContext>;
}

/** Returns `{ timeZone, today, todayRange }` in bank time. It changes at the bank's midnight. */
export function useBankCalendar() {
  return useContext(BankCalendarContext);
}
