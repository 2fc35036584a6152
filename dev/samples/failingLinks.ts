/** Sample links that cannot be summarized, each with the title that a share would carry. */
export const FAILING_LINKS = {
  notFound: { url: 'https://marginnotes.example/inbox-bankruptcy', title: 'In praise of inbox bankruptcy' },
  signIn: { url: 'https://ledger.example/four-day-week', title: 'The four-day week, two years on' },
  pdf: { url: 'https://tidalreview.example/reports/harlow-bay-survey.pdf', title: null },
  unreachable: { url: 'https://oldharbour.example/lighthouse-keepers', title: 'The last lighthouse keepers' },
} as const;
