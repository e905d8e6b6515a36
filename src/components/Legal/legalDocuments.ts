import type { IconName } from '@/components/shared';
import type { LegalDocumentId } from '@/types/navigation';

interface LegalDocument {
  title: string;
  icon: IconName;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

const TERMS: LegalDocument = {
  title: 'Terms of use',
  icon: 'file-document-outline',
  summary:
    'Wearline gives advice, not a safety inspection. If in doubt, don’t ride, and ask a bike shop.',
  sections: [
    {
      heading: 'Results can be wrong',
      paragraphs: [
        'Photo and sound results come from an AI model. It can miss a fault or see one that isn’t there. “Safe” speaks only for the part you scanned, as far as the photo or recording shows it.',
        'You decide whether your bike is fit to ride.',
      ],
    },
    {
      heading: 'Repairs',
      paragraphs: [
        'Repair guides are advice only. Your bike’s manual and the figures printed on a part come first. Brakes and electrical work may need a professional. Never open or repair a battery.',
      ],
    },
    {
      heading: 'The free plan',
      paragraphs: [
        'You get 3 photo scans each calendar month, counted in UTC. A scan that fails doesn’t count, and deleting a scan doesn’t give it back. Measurements, repair guides and your history are free.',
      ],
    },
    {
      heading: 'Wearline Pro',
      paragraphs: [
        'Pro removes the monthly limit and adds sound scans, wear forecasts and shop reports. An hourly limit against misuse applies to every account.',
        'You pay through your app store, which renews the subscription each month or year until you cancel it there, and which handles refunds. Deleting the app or your account doesn’t cancel it.',
        'One purchase belongs to one Wearline account. When Pro ends, your past scans stay readable.',
      ],
    },
    {
      heading: 'Your content',
      paragraphs: [
        'Your photos, recordings and notes remain yours. You let us store and process them to give you results. Upload only what you have the right to share.',
        'You can delete your account in Settings at any time.',
      ],
    },
  ],
};

// Keep this in step with the server's schema, prompts and logging.
const PRIVACY: LegalDocument = {
  title: 'Privacy policy',
  icon: 'shield-lock-outline',
  summary:
    'We store your account, bikes and scans, and send each scan to an AI model. The app has no ads, analytics or location tracking.',
  sections: [
    {
      heading: 'What we store',
      paragraphs: [
        'Your e-mail address, a hash of your password, your signed-in sessions and the sign-in links you ask for.',
        'Your bikes, photos, recordings, notes, measurements, results, repair guides with their ticks, recorded repairs, and how many scans you used each month. Location and camera details are removed from photos before they are stored.',
        'For Pro, the purchase’s identifier and end date. Your payment details stay with the app store.',
      ],
    },
    {
      heading: 'What the AI model gets',
      paragraphs: [
        'For a photo scan: the photo, the part you picked, your note, and the bike’s make, model, motor, brakes and drive.',
        'For a sound scan: the same details, when the noise happens, what we measured in the recording, and the recording itself if the model can listen.',
        'For a repair guide: the findings, your note, and the bike’s motor, brakes and drive.',
        'The model may be run by another company. It never gets your e-mail address. We ask before your first scan is sent.',
      ],
    },
    {
      heading: 'E-mail and security',
      paragraphs: [
        'We e-mail you only the sign-in links you ask for, through our mail provider.',
        'The server logs requests and counts attempts by network address and e-mail to stop misuse. Logs hold no passwords, photos or recordings.',
      ],
    },
    {
      heading: 'On this phone',
      paragraphs: [
        'The app keeps your session, a copy of your history and anything waiting to be sent, so that it works offline. Signing out removes them. The camera and microphone are on only during a scan.',
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        'Deleting a scan removes its photo or recording, result and guide. Deleting a bike removes its scans and repairs. Deleting your account removes the account and all of its content from our server at once.',
      ],
    },
  ],
};

export const LEGAL_DOCUMENTS: Record<LegalDocumentId, LegalDocument> = {
  terms: TERMS,
  privacy: PRIVACY,
};
