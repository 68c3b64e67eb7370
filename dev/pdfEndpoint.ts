/** Takes a `PdfRequest` as JSON. Responds with a PDF, or with an error as text. */
export const PDF_ENDPOINT = '/preview/pdf';
