export const UNKNOWN_PHRASES = `
bom dia
boa tarde pessoal
tudo bem
tá bom
ok
sim
obrigado
alô testando
um dois três testando
12
brinco 12
o 45
a vaca 210
pasto 4
lote engorda
nelore
macho
o brinco é 1243
comprei duzentos quilos de sal
chegou 500 quilos de ração
o saco pesa 30 quilos
o caminhão deu 12 mil quilos
eu peso 80 quilos
a carga pesou 900
coloquei 50 quilos de sal no cocho
bota 3 sacos de sal no pasto 2
leva o sal pro pasto 4
leva o trator pro pasto 3
manda o peão pro piquete 2
leva ração pro lote 1
traz a corda
passa o facão
manda mensagem pro gerente
passa lá em casa
fui pro pasto 5
vou lá no pasto 2
tô no curral
vamos pro curral
passei no pasto 3
o 12 tá no pasto 4
o lote 2 está no piquete 6
o gado tá no pasto 1
tem 40 cabeças no lote 3
o lote engorda tem 120 bois
faltam 20 pra terminar
já pesamos 50 bois
vou pesar o gado
vou pesar o 12
tem que pesar o lote 2
falta pesar o 33
vou olhar o cocho
vou ver o bebedouro do pasto 2
tem que limpar o bebedouro
precisa encher o cocho
fecha a porteira
abre a porteira aí
segura esse boi
cuidado com a vaca
esse boi é bravo
o boi 12 é bonito
a vaca 30 é mansa
que bezerro bonito
nelore é raça boa
o trator quebrou
a moto tá quebrada
o pneu furou
meu celular caiu
minha mãe tá doente
o cavalo tá mancando
o cachorro sumiu
a garrafa tá vazia
acabou o café
acabou a gasolina
o tempo tá seco
o capim tá baixo
o pasto 3 tá bom
quero beber água
me dá um copo de água
choveu 30 milímetros
deu 11 horas
deu certo
deu ruim
deu trabalho
o jogo deu 2 a 1
são 3 e meia
a arroba tá 320
a vaca 15 deu 20 litros
a vaca 15 deu cria
o 12 deu trabalho
apliquei 5 ml no 40
dei remédio pro bezerro 9
cadastrar fornecedor
cadastrar funcionário novo
criar lote novo
cadastrar pasto 9
novo lote engorda 3
registrar chuva de 20 milímetros
anota o telefone dele
chegou o veterinário
chegou o caminhão de boi
o vaqueiro novo começou
liga a balança
zera a balança
a balança tá ligada
acabaram os brincos
hora do almoço
abrir o rebanho
voltar
sincronizar
o vizinho tem um touro nelore
a nota fiscal chegou
o 20 pulou a cerca
fiz 200 metros de cerca
a novilha 18 tá prenha
desmamei o bezerro 7
registrar remédio pra vaca 22
o touro 5 cobriu a vaca 80
o 31 comeu 25 quilos
a vaca 8 comeu 30 quilos
cada boi come 22 quilos
o tanque da moto tá vazio
o tanque do trator tá vazando
a água do café acabou
a água da garrafa tá suja
o tanque de diesel tá cheio
o tanque de leite tá cheio
a bomba do trator quebrou
`;
