import { useEffect, useRef, useState } from 'react';
import uuid from 'react-native-uuid';
import { useAccount } from '../../contexts/AccountContext';

export interface JobProgress {
  /** The share of the latest job that the server has finished, from 0 to 1. */
  share: number;
  /** Returns the id to send with the request. Frames of earlier jobs are ignored from then on. */
  startJob: () => string;
}

/** Follows an import or a split through the `progress` frames of the live connection. */
export function useJobProgress(): JobProgress {
  const { live } = useAccount();
  const latestJobId = useRef<string>(undefined);
  const [share, setShare] = useState(0);

  useEffect(
    () =>
      live.addFrameListener(frame => {
        if (frame.type === 'progress' && frame.jobId === latestJobId.current) {
          setShare(frame.share);
        }
      }),
    [live],
  );

  function startJob(): string {
    latestJobId.current = uuid.v4();
    setShare(0);
    return latestJobId.current;
  }

  return { share, startJob };
}
