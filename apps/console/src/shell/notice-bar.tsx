import { type ReactElement, useEffect } from 'react';
import { Link } from 'react-router';
import { useNotice } from '../lib/notice';

const SHOWN_MS = 8000;

export function NoticeBar(): ReactElement {
  const { notice } = useNotice();
  useEffect(() => {
    const timer = setTimeout(() => useNotice.setState({ notice: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);
  return (
    <div className="notice-bar" role="status">
      {notice && (
        <p>
          {notice.text} {notice.review && <Link to={notice.review}>Review</Link>}
        </p>
      )}
    </div>
  );
}
