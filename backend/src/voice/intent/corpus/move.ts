export const MOVE_PHRASES = `
mover brinco 12 para o lote engorda
mover o 45 pro pasto 4
move a vaca 210 pro piquete 2
mover lote recria para o pasto 7
muda o lote engorda 1 pra invernada 3
passa o 88 pro lote 2
passa o boi 19 do lote recria pro lote engorda
transferir animal 300 para o lote descarte
transfere o lote 3 do pasto 1 pro pasto 2
transferência do brinco 61 para o lote 4
leva o lote cria pra manga 5
levei a novilha 23 pro potreiro 1
manda o 77 pra engorda
bota o 56 no lote recria
coloca a vaca 8 no pasto 9
põe o lote 6 no piquete 10
joga o garrote 31 no lote 5
soltei o lote 2 no pasto 8
aparta o 14 pro lote descarte
tira o 90 do lote 1 e põe no lote 2
tirei o lote 4 do pasto 3 e botei no pasto 6
o 12 foi pro pasto 4
o 33 vai pro lote engorda
lote recria foi pro piquete 5
lote 7 pro pasto 2
brinco 64 para o lote 3
105 pro pasto 1
pro pasto 6 o lote engorda
para o lote 2 mover o brinco 18
o lote 1 entrou no pasto 11
o lote 9 saiu do pasto 2 pro pasto 3
mover brinco 27
mover o lote engorda
mover para o pasto 4
mover animal
mover
toca o gado pro pasto 5
passa o gado do lote 2 pro piquete 3
mudar de pasto o lote 8
troca o 41 de lote
junta o lote 1 com o lote 2
mover o 50 pro lote engorda no pasto 3
registrar movimentação do lote 5 para o pasto 1
anota que o 72 mudou pro lote 6
volta o touro 3 pro curral
rapaz leva logo o 16 pro pasto 2
mover 12 lote engorda
mover lote 2 pasto 4
manda o 29 pra baixada
adiciona o 37 ao lote engorda
vamos mover o lote 3 pro pasto 9
preciso passar o 48 pro lote 1
`;
