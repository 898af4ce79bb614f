/** @import { Picked } from '../../platform/picked' */
/** @import { Vault } from '../../vault/createVault' */
/** @import { Progress } from '../../vault/types' */
import { useActivityBoard } from '../../components/ActivityProvider';
import { useDialogs } from '../../components/dialogs/DialogProvider';
import { errorText } from '../../components/errorText';
import { countOf } from '../../components/format';
import { throttle } from '../../components/throttle';
import { useAction } from '../../components/useAction';
import { useFolderPrompts } from '../../components/useFolderPrompts';
import { useVault } from '../../components/VaultProvider';
import { keepAwake } from '../../platform/keepAwake';
import { openSystemSettings } from '../../platform/outside';
import { pickSources } from '../../platform/pickers';
import { hasCode, ignore } from '../../vault/errors';

let nextId = 0;

/** @param {Vault} vault */
const whenUnlocked = (vault) =>
  new Promise((resolve) => {
    const unsubscribe = vault.subscribe(check);
    function check() {
      if (vault.getStatus().phase !== 'unlocked') return;
      unsubscribe();
      resolve(undefined);
    }
    check();
  });

/**
 * Picks files and imports them. Past the picker it needs nothing from this screen, which a lock removes.
 *
 * @param {string} folderId
 */
export function useImport(folderId) {
  const vault = useVault();
  const dialogs = useDialogs();
  const board = useActivityBoard();
  const { withPasswords } = useFolderPrompts();
  const act = useAction();

  /**
   * @param {string} id
   * @param {'library' | 'files'} picker
   * @param {Picked} picked
   */
  async function run(id, picker, { sources, heldBack, release }) {
    const controller = new AbortController();
    let stage = 'waiting';
    let allowSleep = ignore;
    const show = throttle((/** @type {Progress} */ progress) => {
      if (stage === 'running') board.post(id, { kind: 'importing', progress, cancel: () => controller.abort() });
    });
    /** @param {Progress} progress */
    function onProgress(progress) {
      if (stage === 'waiting') {
        stage = 'running';
        allowSleep = keepAwake();
        // The import holds its own key now, so a folder that was opened only for it can shut.
        vault.visit().catch(ignore);
      }
      show(progress);
    }

    // A lock that came while the picker or a password prompt was open only postpones the import.
    while (stage === 'waiting') {
      await whenUnlocked(vault);
      const { epoch } = vault.getStatus();
      try {
        const report = await withPasswords(() =>
          vault.importFiles(folderId, sources, { signal: controller.signal, onProgress }),
        );
        board.post(id, { kind: 'imported', report, folderId, picker, heldBack });
      } catch (error) {
        if (stage === 'waiting' && vault.getStatus().epoch !== epoch) continue;
        vault.visit().catch(ignore);
        board.post(id, {
          kind: 'note',
          lasting: true,
          text: `0 of ${countOf(sources.length, 'file')} imported. ${errorText(error)}`,
        });
      }
      stage = 'ended';
    }
    allowSleep();
    release();
  }

  return (/** @type {'library' | 'files'} */ picker) =>
    act('Cannot import', async () => {
      const id = `import-${nextId++}`;
      // A picker can take long over its copies after it has left the screen.
      board.post(id, { kind: 'importing', progress: null });
      try {
        const picked = await vault.autoLock.during(() => pickSources(picker));
        if (picked.sources.length) return void run(id, picker, picked);
        picked.release();
        board.dismiss(id);
      } catch (error) {
        board.dismiss(id);
        if (vault.getStatus().phase === 'locked')
          return board.note(`Nothing imported. ${errorText(error)}`, { lasting: true });
        if (!hasCode(error, 'permission-denied')) throw error;
        await dialogs.confirm({
          title: 'No access to your photos',
          message: errorText(error),
          action: 'Open settings',
        });
        await openSystemSettings();
      }
    });
}
