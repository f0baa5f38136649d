const MOODS = ['느긋한', '다정한', '씩씩한', '꼼꼼한', '명랑한', '차분한', '든든한', '슬기로운'];
const ANIMALS = ['수달', '까치', '다람쥐', '두루미', '고라니', '참새', '너구리', '반달곰'];

/** A name for the community that says nothing about its owner, such as `느긋한 수달 482`. */
export function drawNickname(randomBelow: (limit: number) => number): string {
  const mood = MOODS[randomBelow(MOODS.length)];
  const animal = ANIMALS[randomBelow(ANIMALS.length)];
  return `${mood} ${animal} ${100 + randomBelow(900)}`;
}
