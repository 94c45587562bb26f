import QueryFallback from './QueryFallback';

/** Calls `children(data)` once `query` has data. Only a 404 replaces data that is cached. */
const QueryView = ({ query, skeleton, children }) => {
  const isUnavailable = query.error?.status === 404;
  if (query.data !== undefined && !isUnavailable) return children(query.data);

  return <QueryFallback query={query} skeleton={skeleton} />;
};

export default QueryView;
