import type { BankTally, ImportOptions, ImportPreview } from '@tierwalk/domain';
import type { HttpRequest } from '@/services/http';
import type { Upload } from '@/services/uploads';
import { api } from './base';
import { BANK_TAGS } from './questions';

interface QuestionImport {
  file: Upload;
  options: ImportOptions;
}

const sendTo =
  (url: string) =>
  ({ file, options }: QuestionImport): HttpRequest => {
    const body = new FormData();
    body.append('options', JSON.stringify(options));
    body.append('file', file.part);
    return { url, method: 'POST', body };
  };

export const { useImportPreviewQuery, useImportQuestionsMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    importPreview: build.query<ImportPreview, QuestionImport>({
      query: sendTo('/imports/questions/preview'),
      keepUnusedDataFor: 0,
    }),
    importQuestions: build.mutation<BankTally, QuestionImport>({
      query: sendTo('/imports/questions'),
      invalidatesTags: BANK_TAGS,
    }),
  }),
});
