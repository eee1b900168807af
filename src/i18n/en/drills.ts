export const drills = {
  glassServe: {
    name: 'Serve to the glass',
    setup:
      'Take a basket of balls. Put a towel in each service box, a racket’s length from the side glass and just short of the service line.',
    step1:
      'Hit 20 sliced serves from the right at the towel, striking at or below waist height.',
    step2: 'Count those that bounce in the box and stay low off the glass.',
    step3: 'Repeat from the left, then alternate sides for a last 10.',
    target: '14 of 20 reach the glass from each side.',
  },
  serveAndVolley: {
    name: 'Serve and first volley',
    setup:
      'You serve and your partner returns cross-court. Put a marker three metres from the net on your side.',
    step1: 'Serve at three-quarter pace and follow it in towards the marker.',
    step2: 'Split-step as your partner hits, then volley deep cross-court.',
    step3: 'Stop there and go again. Change sides every 10 serves.',
    target: '7 of 10 first volleys land beyond the service line.',
  },
  bandejaHold: {
    name: 'Hold the net with the bandeja',
    setup:
      'Start at the net. Your partner stands in the opposite corner and feeds lobs that drop near your service line.',
    step1: 'Turn sideways at once and shuffle back with the racket already up.',
    step2: 'Slice the ball at eye height towards the corner, at 60% pace.',
    step3: 'Get back to the net before the next lob. Do four sets of 10.',
    target: '8 of 10 land deep, with you back at the net each time.',
  },
  returnDepth: {
    name: 'Return depth',
    setup:
      'Your partner serves and runs to the net. The area behind their service line is your target.',
    step1: 'Wait a step behind your service line with a short backswing.',
    step2: 'Get under the ball and lob it cross-court over the server.',
    step3: 'Move up when the lob passes them. Take 15 returns on each side.',
    target: '10 of 15 lobs bounce behind the service line before the glass.',
  },
  sideGlassReturn: {
    name: 'Return off the side glass',
    setup:
      'Your partner serves every ball towards your side glass. Stand an arm and a racket away from it.',
    step1: 'Call “before” or “after” as the serve crosses the net.',
    step2:
      'Take slow serves before the glass. Give fast ones room and hit after it.',
    step3: 'Push the return low and cross-court. Do three sets of 12.',
    target: '10 of 12 returns in play, hit as you called them.',
  },
  chiquita: {
    name: 'Chiquita and move in',
    setup:
      'You are at the back. Your partner is at the net, cross-court, and volleys to you at medium pace.',
    step1:
      'Rally until you get a comfortable ball that you can take before the glass.',
    step2:
      'Play it softly to your partner’s feet, so that they must volley up.',
    step3: 'Step in behind it and play the point out. Do 20 points.',
    target: '12 of 20 chiquitas are volleyed from below the net.',
  },
  goldenPoints: {
    name: 'Golden points only',
    setup:
      'Play cross-court on half the court. Every game starts at 40–40, with one serve only.',
    step1:
      'The receiver picks the side. Decide your first two shots before the serve.',
    step2: 'Play the point. Whoever wins it takes the game.',
    step3: 'Swap the serve after each game and play sets to six.',
    target: 'Win a set without missing a serve or a return.',
  },
  downTheMiddle: {
    name: 'Big point, down the middle',
    setup:
      'Mark a lane three metres wide at the back of the far court, in the centre. You are at the net and your partner feeds from the back.',
    step1: 'Call “break point” before each feed and take one slow breath.',
    step2: 'Volley with slice into the lane. No angles and no winners.',
    step3: 'A miss resets your count to zero. Alternate forehand and backhand.',
    target: '10 volleys in a row in the lane, twice.',
  },
  tiebreakFromBehind: {
    name: 'Tie-break from 3–5',
    setup: 'Play cross-court tie-breaks to seven. You start each one 3–5 down.',
    step1: 'Serve in the normal tie-break order and call the score aloud.',
    step2: 'Go for a winner only from the net, on a ball above the tape.',
    step3: 'An unforced error costs two points. Play five tie-breaks.',
    target: 'Win 2 of the 5 tie-breaks.',
  },
  twentyBallRally: {
    name: 'Twenty-ball rally',
    setup: 'Both of you stand at the back, cross-court from each other.',
    step1: 'Rally at half pace, a metre over the net, counting aloud.',
    step2:
      'After a miss, turn to the glass, breathe out and start again at zero.',
    step3: 'Change diagonals after five minutes.',
    target: 'A rally of 20 on each diagonal.',
  },
  backGlassReset: {
    name: 'Reset off the back glass',
    setup:
      'You defend a corner. Your partner stands at the net and feeds firm balls into your back glass.',
    step1: 'Turn and move back with the ball, letting it pass you.',
    step2: 'Stay low and hit it in front of you as it comes off the glass.',
    step3: 'Lift a high lob and return to your spot. Do four sets of 10.',
    target: '7 of 10 lobs clear your partner and land in.',
  },
  twoInARow: {
    name: 'Never two in a row',
    setup:
      'Play cross-court points on half the court. Only winning two points in a row scores.',
    step1:
      'After a lost point, walk to the back glass and choose one simple plan.',
    step2: 'Play your next three shots with margin: deep, slow or high.',
    step3: 'Play to five. Note how often you win the point after a lost one.',
    target: 'Win 6 of 10 points that follow a lost point.',
  },
  deepServe: {
    name: 'Deep serve',
    setup:
      'Take a bucket of balls. Lay markers across both service courts, a metre and a half inside the baseline.',
    step1: 'Hit 20 serves from the right with a high, relaxed arc.',
    step2: 'Stay behind the baseline after each one, ready for a deep return.',
    step3: 'Repeat from the left, aiming at the backhand corner.',
    target: '14 of 20 land beyond the markers, with at most one fault.',
  },
  thirdShotDrop: {
    name: 'Third-shot drop',
    setup:
      'You are at the baseline. Your partner stands at the kitchen line, cross-court, and feeds deep balls.',
    step1:
      'Let the ball fall from the top of its bounce and keep a loose grip.',
    step2:
      'Lift from your legs so that the ball peaks on your side of the net.',
    step3:
      'Move in two steps after a good drop, then go back. Do four sets of 15.',
    target: '10 of 15 must be played from below the net.',
  },
  driveThenDrop: {
    name: 'Drive, then drop',
    setup:
      'Use half the court, straight ahead. You are at the baseline and your partner feeds from the kitchen line.',
    step1: 'Drive the feed low at your partner’s body, at 70% pace.',
    step2: 'Split-step as they block, then drop that ball into the kitchen.',
    step3: 'Follow the drop in and play the rally out. Do 20 rallies.',
    target: 'Reach the kitchen line in 12 of 20 rallies.',
  },
  returnAndRun: {
    name: 'Return and run',
    setup:
      'Your partner serves. Wait a metre behind the baseline, so that you can move into the ball.',
    step1: 'Return high and deep through the middle.',
    step2: 'Keep moving forward as you hit, all the way to the kitchen line.',
    step3:
      'Be still there before your partner hits. Take 15 returns on each side.',
    target: '12 of 15 land in the back third, with you at the line in time.',
  },
  fourthShot: {
    name: 'Keep them back',
    setup:
      'Use half the court. You are at the kitchen line, and your partner hits third shots from the baseline and tries to come in.',
    step1: 'Take the ball out of the air whenever you can reach it.',
    step2: 'Aim at your partner’s feet, wherever they are.',
    step3:
      'You score if the rally ends before they reach their line. Play 20 rallies.',
    target: 'Keep your partner back in 12 of 20 rallies.',
  },
  blockVolley: {
    name: 'Block the drive',
    setup:
      'You are at the kitchen line. Your partner drives at you from three-quarter court, straight ahead.',
    step1:
      'Hold the paddle in front of your chest, slightly on the backhand side.',
    step2: 'Soften your grip and meet the ball without a swing.',
    step3: 'Let anything at shoulder height fly out. Do four sets of 10.',
    target: '8 of 10 blocks stay low and in play.',
  },
  nineAll: {
    name: 'Nine-all',
    setup:
      'Play cross-court on half the court. Every game starts at 9–9 and goes to 11, won by two.',
    step1: 'Call the score and choose your target before each serve or return.',
    step2: 'A missed serve or return loses the game at once.',
    step3: 'Swap the first serve each game. Play seven games.',
    target: 'Win 4 of 7 games, with no missed serve or return.',
  },
  patientDinks: {
    name: 'Ten dinks first',
    setup:
      'Both of you stand at the kitchen line, cross-court from each other.',
    step1: 'Dink ten balls into the kitchen, counting aloud.',
    step2: 'The rally is then live, but attack only a ball above the net.',
    step3:
      'An error in the first ten costs two points. Play to 11 on each diagonal.',
    target: 'Reach ten dinks in 8 of 10 rallies.',
  },
  sevenEleven: {
    name: 'Seven-eleven',
    setup:
      'Use half the court. You start at the kitchen line and your partner at the baseline. Every rally scores.',
    step1: 'Feed a deep ball and play the rally out.',
    step2:
      'The player at the kitchen needs 11 points; the one at the baseline needs only 7.',
    step3: 'Swap roles after each game. Play four games.',
    target: 'Win both of your games from the kitchen line.',
  },
  transitionReset: {
    name: 'Reset from mid-court',
    setup:
      'Stand halfway between the baseline and the kitchen. Your partner hits firmly at your feet from their kitchen line.',
    step1: 'Get low and wide, with the paddle in front at knee height.',
    step2: 'Stay still at contact and let the ball’s pace carry it over.',
    step3:
      'After a miss, breathe out once before the next feed. Do four sets of 12.',
    target: '8 of 12 resets bounce in the kitchen.',
  },
  dropLadder: {
    name: 'Drop ladder',
    setup:
      'Both of you start at the kitchen line, straight across. Your partner stays there.',
    step1: 'Land two soft balls in the kitchen, then take a big step back.',
    step2: 'Keep going to the baseline, then work your way in again.',
    step3: 'After a miss, stay where you are and make the next two.',
    target: 'Go back and in again twice, never missing two in a row.',
  },
  stopTheRun: {
    name: 'Stop the run',
    setup:
      'Play cross-court on half the court, to 15. Every rally scores, and a second rally in a row is worth two.',
    step1:
      'After a lost rally, step behind the baseline and take one slow breath.',
    step2:
      'Start the next one with a deep ball and a soft one. No early speed-up.',
    step3: 'Note how often you win the rally after a lost one.',
    target: 'Win 6 of 10 rallies that follow a lost rally.',
  },
};
