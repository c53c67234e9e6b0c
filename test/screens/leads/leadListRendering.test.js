import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as avatarModule from '../../../components/Avatar';
import * as leadQueries from '../../../queries/leads';
import { startFakeServer } from '../../support';
import { openLeads } from './support';

const ROW_HEIGHT = 88;
const VIEWPORT = { x: 0, y: 0, width: 390, height: 600 };
const PAGE_SIZE = 25;
const MAX_MOUNTED_ROW_COUNT = 100;

afterEach(() => jest.restoreAllMocks());

const getRows = () => screen.getAllByTestId('lead-row');

/** Reports the layout that a phone would, which Jest does not compute. */
function layOutList(rowCount) {
  const list = screen.getByTestId('lead-list');
  fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(list, 'contentSizeChange', VIEWPORT.width, rowCount * ROW_HEIGHT);
  getRows().forEach((row, index) => {
    const layout = { ...VIEWPORT, y: index * ROW_HEIGHT, height: ROW_HEIGHT };
    fireEvent(row, 'layout', { nativeEvent: { layout } });
  });
}

function scrollToRow(index, rowCount) {
  fireEvent.scroll(screen.getByTestId('lead-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: index * ROW_HEIGHT },
      contentSize: { width: VIEWPORT.width, height: rowCount * ROW_HEIGHT },
      layoutMeasurement: VIEWPORT,
    },
  });
}

test('with 5,000 leads loaded, the mounted rows stay bounded', async () => {
  const server = await startFakeServer();
  const lead = server.createLead();
  const items = Array.from({ length: 5000 }, (_, index) => ({
    ...lead,
    id: String(index),
    fullName: `Lead ${index}`,
  }));
  // The state after all 200 pages have loaded.
  jest.spyOn(leadQueries, 'useLeadListQuery').mockReturnValue({ listProps: { items } });
  await openLeads(server);
  layOutList(items.length);

  scrollToRow(2500, items.length);
  await screen.findByText('Lead 2500');

  expect(getRows().length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('appending a page re-renders no existing row', async () => {
  const server = await startFakeServer();
  const leads = Array.from({ length: PAGE_SIZE + 1 }, (_, index) =>
    server.createLead({ fullName: `Lead ${index}` }),
  );
  // Each render of a row renders its avatar.
  const renderAvatar = jest.spyOn(avatarModule, 'Avatar');
  const releasePage = server.holdRequests('GET /leads', { when: ({ query }) => query.cursor });
  const app = await openLeads(server);
  await app.waitForSnapshot();
  await screen.findByText(`${leads.length} leads`);
  // The list mounts its next batch of rows once the previous one has a layout.
  await waitFor(() => {
    layOutList(PAGE_SIZE);
    expect(getRows().length).toBe(PAGE_SIZE);
  });
  renderAvatar.mockClear();

  scrollToRow(PAGE_SIZE - 5, PAGE_SIZE);
  await screen.findByLabelText('Loading more');
  await act(async () => releasePage());
  await screen.findByText('Lead 0');

  expect(renderAvatar.mock.calls.map(([{ name }]) => name)).toEqual(['Lead 0']);
});
