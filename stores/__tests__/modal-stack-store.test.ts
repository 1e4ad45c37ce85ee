import { createModalStackStore } from '@/stores/modal-stack-store';

function createRecordedStack() {
  const store = createModalStackStore();
  const mountHistory: string[][] = [];
  store.subscribe((state, previousState) => {
    if (state.mountedIds.join() !== previousState.mountedIds.join()) mountHistory.push(state.mountedIds);
  });
  return { ...store.getState(), mountHistory };
}

jest.useFakeTimers();

it('unmounts a modal before it mounts a sibling', () => {
  const { openModal, closeModal, mountHistory } = createRecordedStack();
  openModal({ id: 'menu', parentId: null });

  closeModal('menu');
  openModal({ id: 'editor', parentId: null });
  jest.runAllTimers();

  expect(mountHistory).toEqual([['menu'], [], ['editor']]);
});

it('unmounts a child before its parent when both close at once', () => {
  const { openModal, closeModal, mountHistory } = createRecordedStack();
  openModal({ id: 'editor', parentId: null });
  openModal({ id: 'picker', parentId: 'editor' });

  closeModal('editor');
  closeModal('picker');
  jest.runAllTimers();

  expect(mountHistory).toEqual([['editor'], ['editor', 'picker'], ['editor'], []]);
});

it('restores a replaced modal when its sibling closes', () => {
  const { openModal, closeModal, mountHistory } = createRecordedStack();
  openModal({ id: 'editor', parentId: null });
  openModal({ id: 'help', parentId: null });
  jest.runAllTimers();

  closeModal('help');
  jest.runAllTimers();

  expect(mountHistory).toEqual([['editor'], [], ['help'], [], ['editor']]);
});

it('remounts a modal that reopens during its exit animation', () => {
  const { openModal, closeModal, mountHistory } = createRecordedStack();
  openModal({ id: 'editor', parentId: null });

  closeModal('editor');
  openModal({ id: 'editor', parentId: null });
  jest.runAllTimers();

  expect(mountHistory).toEqual([['editor'], [], ['editor']]);
});
