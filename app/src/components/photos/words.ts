/** Where the texts are that call a picture a page or a photo. */
export const wordsFor = (pages: boolean): 'documents.pages' | 'common.photos' =>
  pages ? 'documents.pages' : 'common.photos';
