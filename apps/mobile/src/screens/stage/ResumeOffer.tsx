import { useClient } from '@downstage/client';
import { offerToResume } from '@downstage/client/stage';
import { useEffect } from 'react';
import { useStackNavigation } from '../../navigation/routes';

/** Mounted once at launch, it offers a way back into a gig during which the app was killed. */
export function ResumeOffer() {
  const client = useClient();
  const navigation = useStackNavigation();
  useEffect(() => {
    void offerToResume(client).then((gig) => gig && navigation.navigate('Performance', gig));
  }, [client, navigation]);
  return null;
}
