import fc from 'fast-check';
import { expect, test } from 'vitest';
import { by, cast, refusal, ward } from '../../test/hospital';
import { oversees } from '../records';
import {
  acknowledgeVersion,
  amongFolders,
  approveVersion,
  createDocument,
  draftVersion,
  isReviewDue,
  mayReadDocument,
  rejectVersion,
  subfolders,
  submitVersion,
  withdrawDocument,
  withPageMoved,
  withVersion,
  type Dossier,
} from '.';

const input = { folder: 'Clinical', title: 'Cold chain', reviewDate: '2026-03-10', departmentId: ward };
const newDossier = (): Dossier => ({ document: createDocument(input, by(cast.officer)), versions: [] });

test('Review due starts the day after the review date, and ends with a withdrawal', () => {
  const dossier = newDossier();
  expect(isReviewDue(dossier.document, '2026-03-10')).toBe(false);
  expect(isReviewDue(dossier.document, '2026-03-11')).toBe(true);
  expect(isReviewDue(withdrawDocument(dossier, by(cast.officer)).document, '2026-03-11')).toBe(false);
});

test('a folder counts all that lies below it, and no neighbour with a longer name', () => {
  const counts = Object.entries({
    Safety: 1,
    Clinical: 2,
    'Clinical/Medicines/Cold': 3,
    'Clinical care': 4,
    admin: 5,
  }).map(([folder, count]) => ({ folder, count }));
  expect(subfolders(counts, '').map(({ folder, count }) => `${folder} ${count}`)).toEqual([
    'admin 5',
    'Clinical 5',
    'Clinical care 4',
    'Safety 1',
  ]);
  expect(subfolders(counts, 'Clinical')).toEqual([{ folder: 'Clinical/Medicines', count: 3 }]);
});

test.each([
  ['clinical / PEDIATRIE / Doses', 'Clinical/Pédiatrie/Doses'],
  ['safety/pediatrie', 'safety/pediatrie'],
  ['Clinical care', 'Clinical care'],
])('the folder typed as %s is %s', (typed, stored) => {
  const counts = ['Clinical/Pédiatrie', 'Safety', 'safety'].map((folder) => ({ folder, count: 1 }));
  expect(amongFolders(typed, counts)).toBe(stored);
});

test('a page moves either way', () => {
  expect(withPageMoved(['a', 'b', 'c'], 0, 1)).toEqual(['b', 'a', 'c']);
  expect(withPageMoved(['a', 'b', 'c'], 2, 1)).toEqual(['a', 'c', 'b']);
});

const step = fc.record({
  verb: fc.oneof(
    { weight: 30, arbitrary: fc.constantFrom('draft', 'submit', 'submit', 'approve', 'approve', 'reject') },
    { weight: 1, arbitrary: fc.constant('withdraw') },
  ),
  actor: fc.constantFrom(cast.officer, cast.manager, cast.admin, cast.otherManager, cast.nurse),
  back: fc.nat(2),
});

function apply(dossier: Dossier, { verb, actor, back }): Dossier {
  const occasion = by(actor);
  if (verb === 'withdraw') return withdrawDocument(dossier, occasion);
  const version = dossier.versions.find(({ number }) => number === dossier.versions.length - back);
  if (verb === 'draft' || !version) {
    const draft = draftVersion({ documentId: dossier.document.id, changeNote: 'Revised' }, dossier, occasion);
    return withVersion(dossier, { ...draft, fileIds: ['page'] });
  }
  if (verb === 'submit') return withVersion(dossier, submitVersion(version, undefined, occasion));
  return withVersion(
    dossier,
    verb === 'approve' ? approveVersion(version, occasion) : rejectVersion(version, 'No', occasion),
  );
}

test('whatever is tried, staff read one version, which was reviewed and is never replaced by an older one', () => {
  let replacements = 0;
  const property = fc.property(fc.array(step, { minLength: 20, maxLength: 60 }), (steps) => {
    let dossier = newDossier();
    for (const one of steps) {
      const before = dossier;
      const code = refusal(() => (dossier = apply(before, one)));
      if (!oversees(one.actor, ward)) expect(code).toBe('forbidden');
      if (before.document.status === 'obsolete') expect(code).not.toBeNull();

      const { document, versions } = dossier;
      expect(versions.map(({ number }) => number).sort((a, b) => a - b)).toEqual(
        versions.map((_, index) => index + 1),
      );
      const readable = versions.filter((version) => mayReadDocument(cast.nurse, version));
      expect(readable.map(({ id }) => id)).toEqual(
        document.currentVersionId ? [document.currentVersionId] : [],
      );
      expect(mayReadDocument(cast.nurse, document)).toBe(readable.length === 1);

      if (document.currentVersionId && document.currentVersionId !== before.document.currentVersionId) {
        expect(before.versions.find(({ id }) => id === document.currentVersionId)?.status).toBe('inReview');
        expect(document.currentNumber).toBeGreaterThan(before.document.currentNumber ?? 0);
        if (before.document.currentVersionId) replacements += 1;
      }
      for (const version of versions) {
        const was = before.versions.find(({ id }) => id === version.id);
        if (was?.status === 'obsolete') expect(version).toBe(was);
        const mayAcknowledge = refusal(() => acknowledgeVersion(version, undefined, by(cast.nurse))) === null;
        expect(mayAcknowledge).toBe(version.approvedById !== null);
      }
    }
  });
  fc.assert(property, { seed: 5, numRuns: 100 });
  expect(replacements).toBeGreaterThan(10);
});
