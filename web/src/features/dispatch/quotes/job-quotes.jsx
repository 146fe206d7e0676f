import { QuoteDecision, QuoteOperator, QuoteTerms } from "./quote-parts";

export function JobQuotes({ quotes }) {
  if (quotes.length === 0) return <p className="muted">No operator has quoted.</p>;
  return (
    <ul className="stack bare-list">
      {quotes.map((quote) => (
        <li key={quote.id} className="panel cluster" data-align="apart">
          <QuoteOperator quote={quote} />
          <QuoteTerms quote={quote} />
          <QuoteDecision quote={quote} />
        </li>
      ))}
    </ul>
  );
}
